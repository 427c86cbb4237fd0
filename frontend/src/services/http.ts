import { createClient } from './client';
import { serverUrl } from './serverAddress';
import { tokenStorage } from './tokenStorage';

/** The app's one client. Paths leave out `/api`. Read whatever it throws with `toFailure`. */
export const { http, tokens } = createClient(serverUrl, tokenStorage);
