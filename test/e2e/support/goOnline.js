/** The event makes `page` reconnect at once, where its backoff could take up to 15 seconds. */
export const goOnline = (page, proxy) => {
  proxy.setOnline(true);
  return page.evaluate(() => window.dispatchEvent(new Event("online")));
};
