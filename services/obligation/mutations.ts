import { saveObligationAnswers, type ObligationInput } from '@/services/obligation/api';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';

export function useSaveObligationAnswers(): Mutation<ObligationInput> {
  return useRecordMutation(saveObligationAnswers);
}
