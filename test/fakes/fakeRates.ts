import { RATES } from '../support/examples';

/** A rates server that answers with fixed rates, is out of reach, or has not answered yet. */
export function fakeRates() {
  const fetchRates = jest.fn().mockResolvedValue(RATES);
  return {
    fetchRates,
    goOnline: () => fetchRates.mockResolvedValue(RATES),
    goOffline: () => fetchRates.mockRejectedValue(new Error('Network Error')),
    /** Returns the function that lets the reply arrive. */
    holdReply() {
      let arrive;
      fetchRates.mockReturnValue(new Promise(resolve => (arrive = () => resolve(RATES))));
      return arrive;
    },
  };
}
