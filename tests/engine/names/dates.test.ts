import { assert, constantFrom, date, property } from 'fast-check';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { nameOutputs } from '@/engine/names';

const named = (stem, privacy = 'full') =>
  nameOutputs([{ name: `${stem}.jpg`, extension: 'jpg' }], {
    pattern: '{name}',
    privacy,
  })[0].name.slice(0, -4);

describe('a name in privacy mode', () => {
  it.each([
    ['PXL_20240131_101500123', 'PXL'],
    ['PXL_20240131_101500123.PORTRAIT.ORIGINAL', 'PXL_PORTRAIT.ORIGINAL'],
    ['20240131_101500', 'photo'],
    ['20240131_101500(0)', '(0)'],
    ['IMG20240131101500', 'IMG'],
    ['IMG_20240131_101500123_HDR', 'IMG_HDR'],
    [
      '00000IMG_00000_BURST20240131101500123_COVER',
      '00000IMG_00000_BURST_COVER',
    ],
    ['DJI_20240131101500_0001_D', 'DJI_0001_D'],
    ['WIN_20240131_10_15_00_Pro', 'WIN_Pro'],
    ['240131_101500', 'photo'],
    ['Scan_31012024_101500', 'Scan'],
    ['IMG-20240131-WA0007', 'IMG-WA0007'],
    ['WhatsApp Image 2024-01-31 at 10.15.00 (1)', 'WhatsApp Image (1)'],
    ['WhatsApp Bild 2024-01-31 um 10.15.00_5f3a9c1e', 'WhatsApp Bild 5f3a9c1e'],
    ['signal-2024-01-31-101500', 'signal'],
    ['signal-2024-01-31-10-15-00-123', 'signal'],
    ['photo_3_2024-01-31_10-15-00', 'photo_3'],
    ['photo_1_2024-01-05_10-15-00', 'photo_1'],
    ['photo_12@31-01-2024_10-15-00', 'photo_12'],
    ['KakaoTalk_20240131_101500123_01', 'KakaoTalk_01'],
    ['微信图片_20240131101500', '微信图片'],
    ['FB_IMG_1706696100123', 'FB_IMG'],
    ['mmexport1706696100123', 'mmexport'],
    ['1706696100', 'photo'],
    ['Screenshot_20240131-101500_Chrome', 'Screenshot_Chrome'],
    ['Screenshot_2024-01-31-10-15-00-123_com.app', 'Screenshot_com.app'],
    ['Screenshot 2024-01-31 101500', 'Screenshot'],
    ['Screenshot from 2024-01-31 10-15-00', 'Screenshot'],
    ['Screenshot 2024-01-31 at 10.15.00', 'Screenshot'],
    ['Screenshot 2024-01-31 at 9.05.00\u202fPM', 'Screenshot'],
    ['Screenshot 2024-01-31 at 10-15-00 Amazon', 'Screenshot Amazon'],
    ['Bildschirmfoto 2024-01-31 um 10.15.00', 'Bildschirmfoto'],
    ['Capture d’e\u0301cran 2024-01-31 a\u0300 10.15.00', 'Capture d’écran'],
    ['Captura 2024-01-31 a la(s) 9.15.00\u202fp.\u00a0m.', 'Captura'],
    ['Captura de Tela 2024-01-31 às 10.15.00', 'Captura de Tela'],
    ['Skärmavbild 2024-01-31 kl. 10.15.00', 'Skärmavbild'],
    ['Képernyőfotó 2024-01-31 - 10.15.00', 'Képernyőfotó'],
    ['Снимок экрана 2024-01-31 в 10.15.00', 'Снимок экрана'],
    ['スクリーンショット 2024-01-31 午後9.15.00', 'スクリーンショット'],
    ['截屏2024-01-31 下午9.15.00', '截屏'],
    ['스크린샷 2024-01-31 오후 9.15.00', '스크린샷'],
    ['ภาพถ่ายหน้าจอ 2567-01-31 เวลา 10.15.00', 'ภาพถ่ายหน้าจอ'],
    ['\u200fلقطة الشاشة ١٤٤٥-٠٧-١٩ في ١٠.١٥.٠٠\u00a0ص', 'لقطة الشاشة'],
    ['स्क्रीनशॉट २०२४-०१-३१', 'स्क्रीनशॉट'],
    ['Skjámynd 2024-01-31 klukkan 9.15.00', 'Skjámynd klukkan'],
    ['写真 2024年1月31日 10時15分00秒', '写真'],
    ['Photo on 1-31-24 at 10.15 AM #2', 'Photo #2'],
    ['Foto am 31.01.24 um 10.15', 'Foto'],
    ['Photo Jan 31 2024, 10 15 00 AM', 'Photo'],
    ['Image 31 de jan. de 2024, 10_15_00', 'Image'],
    ['Image 31 янв. 2024 г., 10_15_00', 'Image'],
    ['Adobe Scan 31 January 2024', 'Adobe Scan'],
    ['CamScanner 01-31-2024 10.15_1', 'CamScanner 1'],
    ['vlcsnap-2024-01-31-10h15m00s123', 'vlcsnap'],
    ['image - 2024-01-31T101500.123', 'image'],
    ['cam 2024-01-31T10:15:00+01:00', 'cam'],
    ['beach (2024-01-31) with Ana', 'beach with Ana'],
    ['2024-01-31 to 2024-02-02 trip', 'to trip'],
    ['Scan_31012024', 'Scan'],
    ['2024_0131_101500_007', 'photo'],
    ['IMG_240131101500', 'IMG'],
    ['0131241015_HDR', 'HDR'],
    ['Screenshot at Jan 31 10-15-00', 'Screenshot'],
    ['door 10.15.00', 'door'],
    ['Screenshot at 9.15 PM', 'Screenshot'],
  ])('%s becomes %s', (stem, expected) => {
    expect(named(stem)).toBe(expected);
  });

  it.each([
    'passport 2024',
    'tax 2023-2024',
    'March 2024',
    'market 12 2024',
    'IMG_1234',
    'IMG_E1234 (2)',
    'DSC01234',
    'P1010123',
    '1000012345',
    'Screenshot (12)',
    'invoice 10234567',
    'INV-2024-0131',
    'INV-20240131-001',
    'Invoice No. 1706696100',
    'order 112-1234567-1234567',
    'wallpaper 1920x1080',
    'plan v1.2.3',
    'room 101 and 102',
  ])('%s stays', (stem) => {
    expect(named(stem)).toBe(stem);
  });

  it('keeps no digit of any moment, in any common spelling', () => {
    const moments = date({
      min: new Date('2010-01-01'),
      max: new Date('2032-12-31'),
      noInvalidDate: true,
    });
    const spellings = constantFrom(
      'YYYYMMDD_HHmmssSSS',
      'YYYYMMDDHHmmss',
      'YYYYMMDD-HHmm',
      'YYYYMMDD',
      'DDMMYYYY_HHmmss',
      'YYMMDD_HHmmss',
      'YYYY-MM-DD-HH-mm-ss-SSS',
      'YYYY-MM-DD [at] h.mm.ss A',
      'YYYY_MM_DD HH_mm',
      'YYYY. M. D. H.mm',
      'DD.MM.YYYY, HH.mm.ss',
      'DD-MM-YY HH-mm-ss',
      'M-D-YY [at] h.mm A',
      'MMM D, YYYY, hh_mm_ss A',
      'D MMMM YYYY',
      'DD-MMM-YYYY HH-mm-ss',
    );
    assert(
      property(moments, spellings, (moment, spelling) => {
        expect(named(`Scan_${dayjs(moment).format(spelling)}`)).toBe('Scan');
        expect(named(`Scan_${moment.getTime()}`)).toBe('Scan');
      }),
      { numRuns: 3000 },
    );
  });

  it('keeps its date when privacy mode is off', () => {
    expect(named('PXL_20240131_101500123', 'off')).toBe(
      'PXL_20240131_101500123',
    );
  });
});
