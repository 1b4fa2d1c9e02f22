import { showShareSheet } from '../phone/shareSheet';

const Share = {
  /** The person always dismisses the sheet, which by default is an error. */
  async open({ urls, failOnCancel = true }) {
    await showShareSheet(urls);
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  },
};

export default Share;
