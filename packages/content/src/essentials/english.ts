import { interleave } from '../authored/interleave';
import type { AuthoredCard } from '../authored/to-cards';
import body from './cards/body.json';
import digitalSafety from './cards/digital-safety.json';
import firstAid from './cards/first-aid.json';
import geography from './cards/geography.json';
import money from './cards/money.json';
import numeracy from './cards/numeracy.json';
import opening from './cards/opening.json';
import reasoning from './cards/reasoning.json';
import science from './cards/science.json';
import units from './cards/units.json';
import worldwide from './generated/en.json';

export default [
  ...opening,
  ...interleave<AuthoredCard>([
    science,
    money,
    geography,
    firstAid,
    numeracy,
    body,
    digitalSafety,
    units,
    reasoning,
    worldwide,
  ]),
];
