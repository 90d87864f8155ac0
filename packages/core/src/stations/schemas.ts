import { z } from 'zod';
import { createTextSchema, createTolerantListSchema, idSchema, instantSchema } from '../api';
import { coordinatesSchema } from '../region';

export const FUELS = ['gasoline', 'diesel', 'super_premium'] as const;
export type Fuel = (typeof FUELS)[number];

/** The statuses that an operator or an import can give. `closed_temp` is derived from reports. */
export const BASE_STATUSES = ['active', 'out_of_service', 'unknown'] as const;
export type BaseStatus = (typeof BASE_STATUSES)[number];
export const STATION_STATUSES = ['active', 'closed_temp', 'out_of_service', 'unknown'] as const;
export type StationStatus = (typeof STATION_STATUSES)[number];

/** Shortest first. */
export const QUEUE_LEVELS = ['none', 'short', 'medium', 'long'] as const;
export type QueueLevel = (typeof QUEUE_LEVELS)[number];

export const MAX_STATION_NAME_LENGTH = 120;
export const MAX_SOURCE_NAME_LENGTH = 120;
export const MAX_SOURCE_TEXT_LENGTH = 5000;
export const MAX_CLOSURE_REASON_LENGTH = 140;

const queueOverviewSchema = z.object({
  level: z.enum([...QUEUE_LEVELS, 'unknown']).catch('unknown'),
  votes: z.int(),
  lastVoteAt: instantSchema.nullable(),
});

export const queueSummarySchema = queueOverviewSchema.extend({
  countsByLevel: z.object({ none: z.int(), short: z.int(), medium: z.int(), long: z.int() }),
  /** The time of the oldest counted vote. */
  windowStart: instantSchema.nullable(),
});
export type QueueSummary = z.infer<typeof queueSummarySchema>;

/** Ignores the fuels that this version does not know. */
export const knownFuelsSchema = z
  .array(z.string())
  .transform((fuels) => FUELS.filter((fuel) => fuels.includes(fuel)));

/** For requests: rejects an unknown fuel, and removes duplicates. */
export const fuelListSchema = z
  .array(z.enum(FUELS))
  .transform((fuels) => knownFuelsSchema.parse(fuels));

const stationSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  municipality: z.string(),
  fuels: knownFuelsSchema,
  status: z.enum(STATION_STATUSES).catch('unknown'),
  /** The status without closure reports. It applies again after `closedUntil`. */
  baseStatus: z.enum(BASE_STATUSES).catch('unknown'),
  validUntil: instantSchema.nullable(),
  closedUntil: instantSchema.nullable(),
  /** When `baseStatus` was last stated. */
  updatedAt: instantSchema,
  queue: queueOverviewSchema,
});
export type Station = z.infer<typeof stationSchema>;
export const stationListSchema = createTolerantListSchema(stationSchema);

const sourcePostSchema = z.object({
  text: z.string(),
  source: z.string(),
  postedAt: instantSchema,
});
export type SourcePost = z.infer<typeof sourcePostSchema>;

export const closureSchema = z.object({
  id: idSchema,
  reason: z.string(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Closure = z.infer<typeof closureSchema>;

export const stationDetailSchema = stationSchema.extend({
  queue: queueSummarySchema,
  sourcePost: sourcePostSchema.nullable(),
  closures: createTolerantListSchema(closureSchema),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;

const positionFixSchema = coordinatesSchema.extend({ accuracyMeters: z.number().min(0) });
export type PositionFix = z.infer<typeof positionFixSchema>;

export const voteRequestSchema = positionFixSchema.extend({ level: z.enum(QUEUE_LEVELS) });
export type VoteRequest = z.infer<typeof voteRequestSchema>;

export const closureRequestSchema = positionFixSchema.extend({
  reason: createTextSchema(MAX_CLOSURE_REASON_LENGTH),
});
export type ClosureRequest = z.infer<typeof closureRequestSchema>;
