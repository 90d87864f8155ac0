import express from 'express';
import request from 'supertest';
import { expect, it } from 'vitest';
import { serveOnLoopback } from '../../test/serveOnLoopback';
import { createFakeApi } from '../createFakeApi';

async function startFakeApi(faultName) {
  const origin = await serveOnLoopback(
    express().use(createFakeApi(), (_request, response) => response.status(201).end())
  );
  await request(origin).put(`/dev/fault/${faultName}`);
  return request(origin);
}

it.each([
  ['none', 201],
  ['401', 401],
  ['409', 409],
  ['422', 422],
])('with the fault %s, answers a vote with %i', async (faultName, status) => {
  const api = await startFakeApi(faultName);

  expect((await api.post('/stations/1/votes')).status).toBe(status);
});

it.each([
  ['slow', /Timeout/],
  ['unreachable', /hang up/],
])('with the fault %s, fails a request with %s', async (faultName, expectedError) => {
  const api = await startFakeApi(faultName);

  await expect(api.get('/rates').timeout(1000)).rejects.toThrow(expectedError);
});
