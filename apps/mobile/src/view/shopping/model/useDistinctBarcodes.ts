import { normalizeBarcode, SECOND_MS } from '@morocota/core';
import { useRef } from 'react';

// Longer than the gaps that refocusing causes while one code stays in view.
const MIN_ABSENCE_MS = 3 * SECOND_MS;

/** Returns a scan handler that reports a code once, and again only after it has left the view. */
export function useDistinctBarcodes(
  onNewBarcode: (barcode: string) => void
): (data: string, type: string) => void {
  const lastSeenMsByBarcode = useRef(new Map<string, number>());

  return (data, type) => {
    const barcode = normalizeBarcode(data, type);
    if (!barcode) return;
    const absenceMs = Date.now() - (lastSeenMsByBarcode.current.get(barcode) ?? -Infinity);
    lastSeenMsByBarcode.current.set(barcode, Date.now());
    if (absenceMs >= MIN_ABSENCE_MS) onNewBarcode(barcode);
  };
}
