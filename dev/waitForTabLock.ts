const LOCK_NAME = "dryline-preview";
/** A reload waits briefly for the previous page's lock, which needs no notice. */
const NOTICE_DELAY_MS = 500;

function createNotice(): HTMLElement {
  const notice = document.createElement("p");
  notice.role = "status";
  notice.textContent =
    "The Dryline preview is open in another tab. Close that tab to continue here.";
  notice.style.cssText = "margin: 40vh 24px 0; font: 20px sans-serif; text-align: center";
  return notice;
}

/** A browser lets only one tab open the database. Resolves once no other tab runs the preview. */
export async function waitForTabLock(): Promise<void> {
  const notice = createNotice();
  const timeoutId = setTimeout(() => document.body.prepend(notice), NOTICE_DELAY_MS);
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until this promise settles or the page closes.
      return new Promise(() => {});
    });
  });
  clearTimeout(timeoutId);
  notice.remove();
}
