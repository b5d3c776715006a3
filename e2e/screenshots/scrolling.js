/** Scrolls until the element whose whole text is `text` is at the top of the screen. */
export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}
