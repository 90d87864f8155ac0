/** A response's `Date` header, and the device time at which the response arrived. */
export interface ClockReading {
  serverTimeMs: number;
  deviceTimeMs: number;
}

/** Estimates the true time on a device whose clock may be wrong. */
export function estimateServerTime(reading: ClockReading | null, deviceTimeMs: number): Date {
  if (!reading) return new Date(deviceTimeMs);
  // The absolute value stops a clock that was set back from making cached data younger.
  const elapsedMs = Math.abs(deviceTimeMs - reading.deviceTimeMs);
  return new Date(reading.serverTimeMs + elapsedMs);
}
