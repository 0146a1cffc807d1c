export const COMPUTER_VIEWPORT = { width: 1280, height: 720 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
