export const KEY_PATTERN = /^[A-Za-z][A-Za-z0-9_]{0,63}$/;
export const PREFIX_PATTERN = /^[A-Z0-9]{1,10}$/;
