// As Unicode CLDR spells them in a date: in full for 33 languages, and
// shortened for 18.
const names = `
  january february march april may june july august september october november
  december januar februar märz mai juni juli oktober dezember janvier février
  mars avril juin juillet août septembre octobre novembre décembre enero
  febrero marzo abril mayo junio julio agosto septiembre octubre noviembre
  diciembre gennaio febbraio aprile maggio giugno luglio settembre ottobre
  dicembre janeiro fevereiro março maio junho julho setembro outubro novembro
  dezembro januari februari maart mei augustus maj augusti marts desember
  tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta
  elokuuta syyskuuta lokakuuta marraskuuta joulukuuta stycznia lutego marca
  kwietnia maja czerwca lipca sierpnia września października listopada grudnia
  styczeń luty marzec kwiecień czerwiec lipiec sierpień wrzesień październik
  listopad grudzień ledna února března dubna května června července srpna září
  října listopadu prosince januára februára apríla mája júna júla augusta
  septembra októbra novembra decembra siječnja veljače ožujka travnja svibnja
  lipnja srpnja kolovoza rujna studenoga prosinca ianuarie februarie martie
  aprilie iunie iulie septembrie octombrie noiembrie decembrie január február
  március április május június július augusztus szeptember október ocak şubat
  mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık maret
  agustus mac jun julai ogos disember gener febrer març maig juny juliol agost
  setembre desembre января февраля марта апреля мая июня июля августа сентября
  октября ноября декабря январь февраль март апрель май июнь июль август
  сентябрь октябрь ноябрь декабрь січня лютого березня квітня травня червня
  липня серпня вересня жовтня листопада грудня січень лютий березень квітень
  травень червень липень серпень вересень жовтень листопад грудень януари
  февруари април юни юли септември октомври ноември декември јануар фебруар
  мај јун јул септембар октобар новембар децембар ιανουαρίου φεβρουαρίου
  μαρτίου απριλίου μαΐου ιουνίου ιουλίου αυγούστου σεπτεμβρίου οκτωβρίου
  νοεμβρίου δεκεμβρίου जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर
  अक्टूबर नवंबर दिसंबर জানুয়ারি ফেব্রুয়ারি মার্চ এপ্রিল মে জুন জুলাই আগস্ট
  সেপ্টেম্বর অক্টোবর নভেম্বর ডিসেম্বর มกราคม กุมภาพันธ์ มีนาคม เมษายน พฤษภาคม
  มิถุนายน กรกฎาคม สิงหาคม กันยายน ตุลาคม พฤศจิกายน ธันวาคม pebrero marso
  hunyo hulyo setyembre oktubre nobyembre disyembre jan feb mar apr jul aug
  sep oct nov dec sept okt dez janv févr avr juil déc ene abr ago dic gen mag
  giu lug set ott fev out mrt sty lut kwi cze lip sie wrz paź lis gru oca şub
  nis haz tem ağu eyl eki kas ara agu des ogo dis ian iun iul febr márc ápr
  máj jún júl szept янв февр мар апр июн июл авг сент окт нояб дек січ лют бер
  квіт трав черв лип серп вер жовт лист груд ιαν φεβ μαρ απρ μαΐ ιουν ιουλ αυγ
  σεπ οκτ νοε δεκ
  ינואר פברואר מרץ אפריל מאי יוני יולי אוגוסט ספטמבר אוקטובר נובמבר דצמבר
  يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر
  شباط آذار نيسان أيار حزيران تموز آب أيلول ژانویه فوریه آوریل مه ژوئن ژوئیه
  اوت سپتامبر اکتبر نوامبر دسامبر
`;

export const monthNames = new Set(names.trim().split(/\s+/));
