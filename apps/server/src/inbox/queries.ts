import type { InboxItem, InboxKind, Language } from '@morocota/core';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Queryable } from '../database/pool';

const MAX_ITEMS_PER_KIND = 30;

export interface InboxItemDraft {
  kind: InboxKind;
  title: string;
  body: string;
  titleEn?: string;
  bodyEn?: string;
  code?: string;
  expiresAt?: Date;
}

type InboxRow = Omit<InboxItem, 'createdAt' | 'expiresAt'> & {
  createdAt: Date;
  expiresAt: Date | null;
};

export async function insertInboxItem(
  client: Queryable,
  item: InboxItemDraft,
  now: Date
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO inbox_items (kind, title_es, body_es, title_en, body_en, code, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [item.kind, item.title, item.body, item.titleEn, item.bodyEn, item.code, item.expiresAt, now]
  );
  return getOnlyRow(result).id;
}

/** Selects the newest unexpired items. An item without English text falls back to Spanish. */
export async function selectInboxItems(
  client: Queryable,
  language: Language,
  now: Date
): Promise<InboxRow[]> {
  const { rows } = await client.query<InboxRow>(
    `SELECT id, kind, code, created_at AS "createdAt", expires_at AS "expiresAt",
            coalesce(CASE WHEN $1 = 'en' THEN title_en END, title_es) AS title,
            coalesce(CASE WHEN $1 = 'en' THEN body_en END, body_es) AS body
     FROM (SELECT *, row_number() OVER (PARTITION BY kind ORDER BY id DESC) AS rank_in_kind
           FROM inbox_items WHERE expires_at IS NULL OR expires_at > $2) AS item
     WHERE rank_in_kind <= $3 ORDER BY id DESC`,
    [language, now, MAX_ITEMS_PER_KIND]
  );
  return rows;
}

/** Returns false when no item has `id`. */
export async function deleteInboxItem(client: Queryable, id: string): Promise<boolean> {
  return (await client.query('DELETE FROM inbox_items WHERE id = $1', [id])).rowCount === 1;
}
