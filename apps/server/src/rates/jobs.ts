import { MINUTE_MS } from '@morocota/core';
import { rootCertificates } from 'node:tls';
import type { Dependencies } from '../dependencies';
import type { Job } from '../jobs/scheduler';
import { createBcvClient } from './bcv/client';
import { collectOfficialRates } from './bcv/collectOfficialRates';
import { createP2pCollector } from './p2p/collector';

export function createRateJobs(dependencies: Dependencies): Job[] {
  const bcvClient = createBcvClient({
    origin: dependencies.config.sourceOrigins.bcv,
    timeoutMs: 30_000,
    rootCertificates,
    issuerHosts: ['crt.sectigo.com'],
  });
  // Binance rate-limits requests that are less than 0.7 s apart.
  const collectP2pRates = createP2pCollector(dependencies, {
    timeoutMs: 10_000,
    requestIntervalMs: 700,
  });

  return [
    {
      name: 'collect-official-rates',
      intervalMs: 5 * MINUTE_MS,
      run: (signal) =>
        collectOfficialRates(dependencies, (path) => bcvClient.download(path, signal)),
    },
    { name: 'collect-p2p-rates', intervalMs: MINUTE_MS, run: collectP2pRates },
  ];
}
