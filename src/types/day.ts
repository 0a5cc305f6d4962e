/** A calendar day as `YYYY-MM-DD`. It is not an instant, so it never shifts with the time zone. */
export type Day = string;
