import Banner from "./Banner";

/** Renders nothing without a `message`. */
const ErrorNotice = ({ message, ...bannerProps }) =>
  message ? <Banner isInline intent="error" icon="alert-circle" message={message} {...bannerProps} /> : null;

export default ErrorNotice;
