import { getPrivateTransferAllowance } from '@/engine/assessment/income';
import { assessProperty } from '@/engine/assessment/property';
import { listRuleContexts } from '@/engine/assessment/reading';
import type { RuleContext } from '@/engine/assessment/types';
import { listReliefTests, selectReliefOptions } from '@/engine/assessment/vehicle-relief';
import type { IsoDate } from '@/engine/calendar';
import { isPropertyAmount, listUnknownAmounts, omitUnknownAmounts } from '@/engine/household/amounts';
import type { Household, HouseholdAnswers, Vehicle } from '@/engine/household/types';
import type { RulesPack } from '@/engine/rules/schema';

/** The path of a follow-up question's answer within a household. */
export type QuestionPath =
  | 'privateTransferIsRegular'
  | 'childrenUnder18'
  | 'nobodyCanWork'
  | `vehicles.${number}.${'seats' | 'firstRegistrationYear'}`;

export interface Question {
  path: QuestionPath;
  isAnswered: boolean;
}

interface VehicleScenario {
  childrenUnder18: number | null;
  firstRegistrationYear: number | null;
  seats: number | null;
}

/** Serializes the relief open to `vehicle` under every car test, for comparing two scenarios. */
function serializeRelief(
  vehicle: Vehicle,
  household: Household,
  { childrenUnder18, ...vehicleAnswers }: VehicleScenario,
  contexts: RuleContext[],
): string {
  return contexts
    .map((context) =>
      listReliefTests({ ...vehicle, ...vehicleAnswers }, { ...household, childrenUnder18 }, context),
    )
    .map((tests) => selectReliefOptions(tests).map(({ slot, treatment }) => `${slot}:${treatment}`))
    .join('|');
}

/**
 * Lists the answers that change the vehicle's relief. They are asked in the order registration,
 * seats, children: each is tested with the earlier ones as answered and the later ones still open.
 */
function listDecidingAnswers(
  vehicle: Vehicle,
  household: Household,
  contexts: RuleContext[],
): (keyof VehicleScenario)[] {
  const { family, business, disability } = contexts[0].pack.vehicleRelief;
  const vanSeats = vehicle.purpose === 'business' ? business.vanMinSeats : disability.vanMinSeats;
  const favourable: VehicleScenario = {
    firstRegistrationYear: vehicle.modelYear - 1,
    seats: vehicle.body === 'car' ? family.minSeats : vanSeats,
    childrenUnder18: household.householdSize,
  };
  const isDeciding = (answer: keyof VehicleScenario, others: VehicleScenario): boolean =>
    serializeRelief(vehicle, household, { ...others, [answer]: favourable[answer] }, contexts) !==
    serializeRelief(vehicle, household, { ...others, [answer]: null }, contexts);

  const { firstRegistrationYear, seats } = vehicle;
  const answers: (keyof VehicleScenario)[] = [];
  if (isDeciding('firstRegistrationYear', favourable)) answers.push('firstRegistrationYear');
  if (isDeciding('seats', { ...favourable, firstRegistrationYear })) answers.push('seats');
  if (
    isDeciding('childrenUnder18', { ...favourable, firstRegistrationYear, seats: seats ?? favourable.seats })
  ) {
    answers.push('childrenUnder18');
  }
  return answers;
}

function isWorkAbilityRelevant(answers: HouseholdAnswers, contexts: RuleContext[]): boolean {
  if (listUnknownAmounts(answers).some(isPropertyAmount)) return true;
  const household = omitUnknownAmounts(answers);
  return contexts.some(
    (context) =>
      assessProperty({ ...household, nobodyCanWork: true }, context).total !==
      assessProperty({ ...household, nobodyCanWork: false }, context).total,
  );
}

/** Lists the follow-up questions whose answer could change this household's result. */
export function listRelevantQuestions(answers: HouseholdAnswers, pack: RulesPack, date: IsoDate): Question[] {
  const household = omitUnknownAmounts(answers);
  const contexts = listRuleContexts(answers, pack, date);
  const questions = new Map<QuestionPath, boolean>();

  if ((answers.privateTransfer ?? Infinity) > getPrivateTransferAllowance(pack, answers.householdSize)) {
    questions.set('privateTransferIsRegular', answers.privateTransferIsRegular !== null);
  }
  answers.vehicles.forEach((vehicle, index) => {
    const possibleValues = vehicle.valueKrw === null ? [0, Infinity] : [vehicle.valueKrw];
    for (const valueKrw of possibleValues) {
      for (const answer of listDecidingAnswers({ ...vehicle, valueKrw }, household, contexts)) {
        if (answer === 'childrenUnder18') questions.set(answer, answers.childrenUnder18 !== null);
        else questions.set(`vehicles.${index}.${answer}`, vehicle[answer] !== null);
      }
    }
  });
  if (isWorkAbilityRelevant(answers, contexts))
    questions.set('nobodyCanWork', answers.nobodyCanWork !== null);
  return [...questions].map(([path, isAnswered]) => ({ path, isAnswered }));
}
