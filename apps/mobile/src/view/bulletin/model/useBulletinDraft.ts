import { type Bulletin, type BulletinRequest, type CalendarDate, type Fuel } from '@morocota/core';
import { useState } from 'react';
import {
  getLatestBulletin,
  getValidUntil,
  useOperatorQuery,
  type Validity,
} from '~/entity/operator';
import { useToday } from '~/shared/clock';
import { updateSettings, useSetting } from '~/shared/settings';

interface DraftFields {
  text: string;
  /** Null until it is typed, so that it follows the area's previous bulletin. */
  source: string | null;
  date: CalendarDate;
  validity: Validity;
  digits: number[];
  hasNoService: boolean;
  /** The open stations. */
  fuelsByStationId: Map<string, Fuel[]>;
}

export interface BulletinDraft {
  fields: DraftFields;
  request: BulletinRequest;
  previousBulletin: Bulletin | undefined;
  updateFields(changes: Partial<DraftFields>): void;
  selectArea(areaCode: string): void;
}

export function useBulletinDraft(): BulletinDraft {
  const today = useToday();
  const areaCode = useSetting('bulletinAreaCode');
  const [fields, setFields] = useState<DraftFields>({
    text: '',
    source: null,
    date: today,
    validity: 'oneDay',
    digits: [],
    hasNoService: false,
    fuelsByStationId: new Map(),
  });
  const [previousBulletin] =
    useOperatorQuery(['latest-bulletin', areaCode], async (apiClient) =>
      areaCode ? getLatestBulletin(apiClient, areaCode) : []
    ).data ?? [];
  const { text, date, digits, hasNoService } = fields;
  const statedDigits = digits.length > 0 ? digits : null;

  function updateFields(changes: Partial<DraftFields>): void {
    setFields((currentFields) => ({ ...currentFields, ...changes }));
  }

  return {
    fields,
    previousBulletin,
    updateFields,
    request: {
      areaCode,
      date,
      text,
      source: fields.source ?? previousBulletin?.source ?? '',
      validUntil: getValidUntil(date, fields.validity),
      plateDigits: hasNoService ? [] : statedDigits,
      stations: [...fields.fuelsByStationId].map(([id, fuels]) => ({ id, fuels })),
    },
    selectArea(bulletinAreaCode) {
      if (bulletinAreaCode !== areaCode) updateFields({ fuelsByStationId: new Map() });
      updateSettings({ bulletinAreaCode });
    },
  };
}
