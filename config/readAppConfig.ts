import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
});

export type AppConfig = {
  readonly firebase: { readonly apiKey: string; readonly projectId: string };
  readonly legalUrls: { readonly termsUrl: string; readonly privacyUrl: string };
};

/** Throws an error that names every missing or invalid setting. */
export function readAppConfig(): AppConfig {
  // Expo inlines only full `process.env.EXPO_PUBLIC_…` expressions.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (error) throw new Error(`Invalid settings; see .env.example.\n${z.prettifyError(error)}`);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    legalUrls: { termsUrl: data.EXPO_PUBLIC_TERMS_URL, privacyUrl: data.EXPO_PUBLIC_PRIVACY_URL },
  };
}
