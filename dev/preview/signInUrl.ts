interface Credentials {
  email: string;
  password: string;
}

/** An address of the preview that signs in before it renders the app. */
export function getPreviewSignInUrl(previewUrl: string, { email, password }: Credentials): string {
  return `${previewUrl}/?${new URLSearchParams({ email, password })}`;
}

export function parsePreviewSignInUrl(url: string): Credentials | null {
  const { searchParams } = new URL(url);
  const email = searchParams.get('email');
  const password = searchParams.get('password');
  return email !== null && password !== null ? { email, password } : null;
}
