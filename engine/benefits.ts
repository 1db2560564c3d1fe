/** In order of rising threshold. */
export const BENEFIT_TYPES = ['livelihood', 'medical', 'housing', 'education'] as const;

export type BenefitType = (typeof BENEFIT_TYPES)[number];
