import type { QualityIssue } from '@/domain/analysis/quality/QualityIssue';
import { computeAge } from '@/domain/model/age';
import { getBirthDate, getDeathDate, getEventDate, getMarriageDate } from '@/domain/model/events';
import type { GedDate } from '@/domain/model/GedDate';
import type { Person } from '@/domain/model/records';
import { getChildren, getParents, getSpouses } from '@/domain/model/relatives';
import { getCoupleStatus } from '@/domain/model/unions';
import { formatAge } from '@/i18n/format/formatAge';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** Says what is wrong, with the values from the file: "Died 1900, born 1950". */
export function formatIssue(issue: QualityIssue): string {
  const { person } = issue;
  const birth = formatDate(getBirthDate(person));
  switch (issue.rule) {
    case 'deathBeforeBirth':
    case 'ageAtDeath': {
      const deathDate = getDeathDate(person);
      const values = { birth, death: formatDate(deathDate) };
      return appendAge(i18n.t(`quality:messages.${issue.rule}`, values), person, deathDate);
    }
    case 'youngParent':
    case 'oldMother': {
      const childBirthDate = getBirthDate(issue.child);
      const child = formatPersonName(issue.child);
      const context = getSexContext(issue.child.sex);
      const values = { birth, child, context, childBirth: formatDate(childBirthDate) };
      return appendAge(i18n.t('quality:messages.parentAge', values), person, childBirthDate);
    }
    case 'birthAfterParentDeath':
      return i18n.t('quality:messages.birthAfterParentDeath', {
        birth,
        context: getSexContext(issue.parent.sex),
        parent: formatPersonName(issue.parent),
        parentDeath: formatDate(getDeathDate(issue.parent)),
      });
    case 'earlyMarriage': {
      const marriageDate = getMarriageDate(issue.family);
      const values = { birth, marriage: formatDate(marriageDate) };
      return appendAge(i18n.t('quality:messages.earlyMarriage', values), person, marriageDate);
    }
    case 'futureEvent':
      return i18n.t('quality:messages.futureEvent', {
        type: formatEventType(issue.event),
        date: formatDate(getEventDate(issue.event)),
      });
    case 'missingName':
      return joinDetails([
        i18n.t('quality:messages.missingName'),
        formatLifeSpan(person),
        formatClosestRelative(person),
      ]);
  }
}

function appendAge(message: string, person: Person, date: GedDate | null): string {
  const age = computeAge(getBirthDate(person), date);
  return age ? i18n.t('quality:messages.withAge', { message, age: formatAge(age) }) : message;
}

/** A relative's name is the only way to find an unnamed person in another program. */
function formatClosestRelative(person: Person): string | null {
  const context = getSexContext(person.sex);
  const [spouse] = getSpouses(person);
  if (spouse) {
    const key = getCoupleStatus(person, spouse).isMarriage ? 'spouseOf' : 'partnerOf';
    return i18n.t(`quality:messages.${key}`, { name: formatPersonName(spouse), context });
  }
  const [parent] = getParents(person);
  if (parent)
    return i18n.t('quality:messages.childOf', { name: formatPersonName(parent), context });
  const [child] = getChildren(person);
  return child
    ? i18n.t('quality:messages.parentOf', { name: formatPersonName(child), context })
    : null;
}
