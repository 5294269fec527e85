import * as z from 'zod';
import { idSchema } from '../fields';
import { LANGUAGES } from '../languages';
import { leadFormSchema } from '../leads';
import { defineOperation, emptySchema } from './defineOperation';
import { codeInputSchema } from './sessions';

/** Takes the join code, so it also works after the talk. `language` selects the consent wording. */
export const submitLeadOperation = defineOperation({
  name: 'submitLead',
  access: 'audience',
  input: z.object({ code: codeInputSchema, language: z.enum(LANGUAGES), lead: leadFormSchema }),
  output: emptySchema,
});

export const deleteLeadOperation = defineOperation({
  name: 'deleteLead',
  access: 'presenter',
  input: z.object({ leadId: idSchema }),
  output: emptySchema,
});
