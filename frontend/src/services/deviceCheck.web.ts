import type { CheckRequest, DeviceCheck } from '@/types/deviceCheck';

/** ES256 and RS256, which between them every platform authenticator has. */
const ALGORITHMS = [-7, -257];
const IP_ADDRESS = /^(\d+\.){3}\d+$|^\[/;
/** Raised before any prompt shows. */
const CANNOT_ASK = ['SecurityError', 'NotSupportedError', 'ConstraintError'];

const challenge = () => crypto.getRandomValues(new Uint8Array(32));

function toBytes(base64url: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64url.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

/** Making the credential verifies the user too, so the first check is a single prompt. */
function enrol({ profile }: CheckRequest): Promise<Credential | null> {
  return navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name: location.hostname },
      user: {
        id: new TextEncoder().encode(profile.id),
        name: profile.email,
        displayName: profile.full_name,
      },
      pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
      },
    },
  });
}

function verify(credential: string): Promise<Credential | null> {
  return navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [
        {
          type: 'public-key',
          id: toBytes(credential),
          transports: ['internal'],
        },
      ],
      userVerification: 'required',
    },
  });
}

export const deviceCheck: DeviceCheck = {
  startsUnasked: false,

  // WebAuthn refuses an IP address, such as the default 127.0.0.1, even where there is an authenticator.
  isAvailable: async () =>
    'PublicKeyCredential' in window &&
    !IP_ADDRESS.test(location.hostname) &&
    (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()),

  async ask(request) {
    try {
      const proof = await (request.credential
        ? verify(request.credential)
        : enrol(request));
      return proof
        ? { outcome: 'passed', credential: proof.id }
        : { outcome: 'failed' };
    } catch (error) {
      if (error instanceof DOMException && CANNOT_ASK.includes(error.name))
        return { outcome: 'unavailable' };
      return {
        outcome:
          document.visibilityState === 'hidden' ? 'interrupted' : 'failed',
      };
    }
  },
};
