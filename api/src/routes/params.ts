import { idField } from '@giftcards/rules';
import { z } from 'zod';

export const idParams = z.object({ id: idField });
