const answer =
  <const Status extends number>(status: Status) =>
  (message: string) => ({ status, message });
