import { expect, it } from 'vitest';
import { evaluateGapAlert } from '../gapAlert';

function listAlerts(gaps, isStale = () => false) {
  let state = null;
  return gaps.flatMap((gap) => {
    const rates = {
      USD_OFF: { vesPerUnit: '100' },
      USD_P2P: { vesPerUnit: String(100 + gap), isStale: isStale(gap) },
    };
    const result = evaluateGapAlert(state, '20', rates);
    state = result.state;
    return result.alertGapPercent ?? [];
  });
}

it.each([
  ['fires once on an upward crossing', [19, 20, 21, 25], ['20.0']],
  ['does not fire again after a fall of less than one point', [19, 21, 19.1, 22], ['21.0']],
  ['fires again after a fall of one point', [19, 21, 19, 22], ['21.0', '22.0']],
  ['does not fire for a gap that was already above the threshold', [25, 26], []],
])('%s', (_title, gaps, expected) => {
  expect(listAlerts(gaps)).toEqual(expected);
});

it('ignores a stale gap', () => {
  expect(listAlerts([19, 30, 21], (gap) => gap === 30)).toEqual(['21.0']);
});
