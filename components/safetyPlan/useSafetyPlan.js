import CONTENT from '../../content/safetyPlan.json' with { type: 'json' };
import { getSafetyPlanItems } from '../../database/safetyPlanRepository.js';
import { SAFETY_PLAN_SECTIONS } from '../../domain/safetyPlan.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';

function groupBySection(items) {
  return SAFETY_PLAN_SECTIONS.map((id) => ({
    id,
    ...CONTENT.sections[id],
    items: items.filter((item) => item.section === id),
  }));
}

/** `data` is every section in display order, each with its text content and its `items`. */
export function useSafetyPlan() {
  return useDatabaseQuery(['safetyPlan'], getSafetyPlanItems, { select: groupBySection });
}
