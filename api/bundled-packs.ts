import pack2026 from '@/assets/rules/2026.json';
import pack2027 from '@/assets/rules/2027.json';
import type { RulesPack } from '@/engine/rules/schema';
import { parseRulesPack } from '@/engine/rules/validate';

/** Each pack is validated as of its own date, so a wrong device clock cannot reject it. */
export const BUNDLED_PACKS: RulesPack[] = [pack2026, pack2027].map((pack) =>
  parseRulesPack(pack, pack.effectiveFrom),
);
