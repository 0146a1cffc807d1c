import { waitUntil } from "../../support/waitUntil";

/** Signs `member` in from the Welcome screen, with the code from the mailbox of `server`. */
export const signIn = async (page, server, member) => {
  await page.getByRole("button", { name: "Already joined? Sign in" }).click();
  await page.getByLabel("Work email").fill(member.email);
  await page.keyboard.press("Enter");
  const { text } = await waitUntil(async () => (await server.getMail(member.email))[0]);
  await page.getByLabel("6-digit code").fill(text.match(/\d{6}/)[0]);
};
