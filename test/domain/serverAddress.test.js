import { parseServerAddress } from "../../src/domain/serverAddress";

test.each([
  "clinic.example.com",
  " Clinic.Example.com\n",
  "clinic. example. com",
  "clinic.example.com.",
  "clinic.example.com/app/",
  "https://clinic.example.com:443/app/activate#token=abc",
  "HTTPS//clinic.example.com",
  "https:/clinic.example.com",
  "ｃｌｉｎｉｃ.example.com",
])("%j is read as https://clinic.example.com", (text) => {
  expect(parseServerAddress(text)).toBe("https://clinic.example.com");
});

test.each([
  ["roomcue:8443", "https://roomcue:8443"],
  ["192.0.2.10", "https://192.0.2.10"],
  ["[2001:db8::1]:8443", "https://[2001:db8::1]:8443"],
  ["http://clinic.example.com", "http://clinic.example.com"],
  ["httpd.example.com", "https://httpd.example.com"],
])("%j is read as %s", (text, expectedUrl) => {
  expect(parseServerAddress(text)).toBe(expectedUrl);
});

test.each([
  "",
  "https://",
  "sam@example.com",
  "https://clinic.example.com@other.example",
  "ftp://clinic.example.com",
  "clinic.example.com:port",
  "clinic,example.com",
])("%j is not a server address", (text) => {
  expect(parseServerAddress(text)).toBeNull();
});
