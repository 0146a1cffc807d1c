import { ApiError, createHttpClient } from "../../src/services/httpClient";

test.each([
  { status: undefined, isRetryable: true },
  { status: 429, isRetryable: true },
  { status: 500, isRetryable: true },
  { status: 503, isRetryable: true },
  { status: 403, isRetryable: false },
  { status: 404, isRetryable: false },
  { status: 409, isRetryable: false },
  { status: 422, isRetryable: false },
])("a failed call with status $status has isRetryable $isRetryable", ({ status, isRetryable }) => {
  const response = status && { status, data: { code: "any_code" } };

  expect(new ApiError({ message: "failed", response }).isRetryable).toBe(isRetryable);
});

test("a proxy's HTML error page counts as a network error", () => {
  const error = new ApiError({ message: "failed", response: { status: 502, data: "<h1>Bad Gateway</h1>" } });

  expect(error.code).toBe("network_error");
});

test("an empty response with status 200 counts as a network error", async () => {
  const httpClient = createHttpClient({ serverUrl: "http://127.0.0.1" });

  const call = httpClient.get("/requests", { adapter: async () => ({ status: 200, data: "" }) });

  await expect(call).rejects.toMatchObject({ code: "network_error" });
});

test("calls time out after 10 seconds", () => {
  expect(createHttpClient({ serverUrl: "http://127.0.0.1" }).defaults.timeout).toBe(10000);
});

test.each([
  [
    "java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
    "bad_certificate",
  ],
  ["Hostname clinic.example.com not verified:\n    certificate: sha256/abc", "bad_certificate"],
  ["Chain validation failed", "bad_certificate"],
  ['Unable to resolve host "certificate.example.com"', "network_error"],
])("Android's error %j has the code %s", (responseText, expectedCode) => {
  expect(new ApiError({ message: "Network Error", request: { responseText } }).code).toBe(expectedCode);
});
