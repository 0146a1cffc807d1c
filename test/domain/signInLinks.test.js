import { findSignInLink, formatSignInLink, parseIncomingUrl } from "../../src/domain/signInLinks";

const SERVER_URL = "https://clinic.example.com";

test.each([
  "https://clinic.example.com/app/activate#token=a-B_9",
  "Open <https://clinic.example.com/app/activate#token=a-B_9>.",
  "https://clinic.example.com/app/activate?utm_source=mail#token=a-B_9",
  "clinic.example.com/app/activate#token=a-B_9",
  "Your link (clinic.example.com/app/activate#token=a-B_9)",
  "https://scanner.example.com/?url=https%3A%2F%2Fclinic.example.com%2Fapp%2Factivate%23token%3Da-B_9&data=05",
  "https://mail.example.com/url?q=https://clinic.example.com/app/activate%23token%3Da-B_9&source=mail",
  "roomcue://activate?token=a-B_9&server=https%3A%2F%2Fclinic.example.com",
])("%j holds an activation link with its server", (text) => {
  expect(findSignInLink(text)).toEqual({ kind: "activation", secret: "a-B_9", serverUrl: SERVER_URL });
});

test("an app link can name no server", () => {
  expect(findSignInLink("roomcue://activate?token=abc").serverUrl).toBeNull();
});

test("a pairing link holds its code", () => {
  expect(findSignInLink("https://clinic.example.com/app/pair#code=7KQ2-M9XD-04TB")).toEqual({
    kind: "pairing",
    secret: "7KQ2-M9XD-04TB",
    serverUrl: SERVER_URL,
  });
});

test("the Android app's link names the server", () => {
  expect(formatSignInLink({ kind: "activation", secret: "abc", serverUrl: SERVER_URL })).toEqual({
    appPath: "activate?token=abc&server=https%3A%2F%2Fclinic.example.com",
    webUrl: "https://clinic.example.com/app/activate#token=abc",
  });
});

test.each([
  "https://clinic.example.com/app/activ",
  "https://clinic.example.com/app/activate",
  "https://clinic.example.com/app/activate#tok",
  "https://clinic.example.com/app/activate#token=",
  "https://clinic.example.com/app/activate%23token=abc",
  "https://clinic.example.com/app/activate#token%3Dabc",
  "https://clinic.example.com/app/acti%20vate#token=abc",
  "https://clinic.example.com/ap/activate#token=abc",
  "https://clinic.example.com/app/pair#co",
  "roomcue://activate",
  "roomcue://activate?token=abc&server=https%3A%2",
])("%j is a damaged link", (url) => {
  expect(parseIncomingUrl(url)).toEqual({ kind: "damaged" });
});

test.each([
  null,
  "https://pair.example.com/",
  "https://clinic.example.com/app/",
  "https://clinic.example.com/app/account",
  "roomcue://",
])("%j is not a link", (url) => {
  expect(parseIncomingUrl(url)).toBeNull();
});
