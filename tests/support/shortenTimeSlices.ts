/** Ends each time slice of a chunked task after one step, however fast the machine is. */
export function shortenTimeSlices() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 1000));
}
