import pack2026 from '@/assets/rules/2026.json';
import pack2027 from '@/assets/rules/2027.json';
import type { RulesPack } from '@/engine/rules/schema';

/** These files cannot change after a build, so the test suite validates them instead of each launch. */
export const BUNDLED_PACKS = [pack2026, pack2027] as RulesPack[];
