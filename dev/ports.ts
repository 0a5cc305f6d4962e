export const PORTS = { rates: 8787, phone: 8081, browser: 8082 };
