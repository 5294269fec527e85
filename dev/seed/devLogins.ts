export const DEV_LOGINS = {
  free: { email: 'free@cuelight.test', password: 'cuelight-free' },
  pro: { email: 'pro@cuelight.test', password: 'cuelight-pro' },
};
