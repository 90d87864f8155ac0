import { readFileSync } from 'node:fs';
import { privacy } from '~/shared/i18n/messages';

it.each([...privacy.es.sections, ...privacy.en.sections])(
  'docs/privacy.md has the section $title',
  ({ body }) => {
    expect(readFileSync('../../docs/privacy.md', 'utf8')).toContain(body);
  }
);
