/** How letters write each currency. Matched with case, against the text as it was read. */
export const CURRENCY_MARKS: Record<string, string> = {
  USD: 'USD|US ?\\$|\\$US|(?:U\\.?S\\.?|United States) [Dd]ollars',
  CAD: 'CAD|CA?\\$|\\$ ?CA|CDN|Canadian [Dd]ollars',
  AUD: 'AUD|AU?\\$|\\$AU?|Australian [Dd]ollars',
  NZD: 'NZD|NZ ?\\$|\\$NZ|New Zealand [Dd]ollars',
  HKD: 'HKD|HK ?\\$|Hong Kong [Dd]ollars',
  SGD: 'SGD|SG?\\$|Singapore [Dd]ollars',
  GBP: 'GBP|£|pounds',
  EUR: 'EUR|€|[Ee]uros?',
  CHF: 'CHF|Fr\\.|Swiss francs',
  JPY: 'JPY|¥|￥|円|[Yy]en',
  INR: 'INR|₹|Rs\\.?|[Rr]upees',
};
