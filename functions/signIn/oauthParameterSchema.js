import { z } from 'zod';

const MAX_PARAMETER_LENGTH = 2048;

export const oauthParameterSchema = z.string().min(1).max(MAX_PARAMETER_LENGTH);
