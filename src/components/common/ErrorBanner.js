import Banner from "./Banner";

/** Renders nothing without a `message`. */
const ErrorBanner = ({ message, ...bannerProps }) =>
  message ? <Banner isInline intent="error" icon="alert-circle" message={message} {...bannerProps} /> : null;

export default ErrorBanner;
