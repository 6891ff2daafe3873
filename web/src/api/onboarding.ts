import { useQuery } from '@tanstack/react-query';
import { publicApi, unwrapResponse } from './http';
import type { Schemas } from './types';

/** `token` comes from the link in the invitation e-mail. */
const toHeaders = (token: string) => ({
  Authorization: `Bearer ${encodeURIComponent(token)}`,
});

export function useOnboarding(token: string) {
  return useQuery({
    queryKey: ['onboarding', token],
    queryFn: () =>
      unwrapResponse(
        publicApi.GET('/onboarding', { headers: toHeaders(token) }),
      ),
  });
}

export function submitOnboarding(
  token: string,
  body: Schemas['ProviderInput'],
) {
  return unwrapResponse(
    publicApi.PUT('/onboarding', { headers: toHeaders(token), body }),
  );
}

export function uploadDocument(token: string, file: File) {
  const formData = new FormData();
  formData.set('file', file);
  return unwrapResponse(
    publicApi.POST('/onboarding/documents', {
      headers: toHeaders(token),
      // The generated type describes a binary field as a string; `formData` is what is sent.
      body: { file: file.name },
      bodySerializer: () => formData,
    }),
  );
}

export function deleteDocument(token: string, id: string) {
  return unwrapResponse(
    publicApi.DELETE('/onboarding/documents/{id}', {
      headers: toHeaders(token),
      params: { path: { id } },
    }),
  );
}
