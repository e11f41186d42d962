import { splitList } from '../rules/ruleIndex';

function parseWordList(text: string): ReadonlySet<string> {
  return new Set(splitList(text));
}

/** Words that ask for an account. They count in any label of a host that names a brand. */
export const CREDENTIAL_KEYWORDS = parseWordList(`
  login logon signin signon verify verification verified validate validation confirm confirmation
  secure account accounts password unlock locked suspended recover recovery restore reset
  authenticate authentication anmelden konto verifizierung connexion compte cuenta verificar
`);

/** Words with innocent uses elsewhere in a host. They count only in the brand name's own label. */
export const SERVICE_KEYWORDS = parseWordList(`
  www com auth id security secured support help helpdesk service services customer official alert
  alerts notice update billing invoice payment payments refund renew renewal wallet claim reward
  rewards prize gift giveaway airdrop nitro appeal resolution track tracking delivery redelivery
  parcel package shipment customs sicherheit paket colis suivi livraison seguridad soporte
  access notification notifications activate activation manage protect protection sso identity
  reactivate dispute copyright findmy
`);

/** Words that are joined to a brand name and a keyword, and are no warning sign by themselves. */
export const NEUTRAL_AFFIXES = parseWordList(`
  my your get web app online mobile mail bank banking user center centre team portal page info now
  check us uk pay card prime drive docs teams live pro
`);

/** Brand names that many unrelated sites use in their ordinary meaning, as in "visa-service". */
export const GENERIC_BRAND_NAMES = parseWordList(`
  allegro att booking citi fidelity ing kraken ledger office outlook steam visa wise zoom
`);

/** English words and personal names that happen to be a typo or a lookalike of a brand name. */
export const ORDINARY_WORDS = parseWordList(`
  adore allegra ample annex apples applied apply aver barclay belle booing bookings booming booting
  brooking case cease chafe chaise chased chaser chasm chaste chose cloud cooking dapple discard
  edger email finance gail gonzo grail hinted hooking horton interest inuit ledge ledges leger
  lloyd lodger looking mail minted mobile mono morton nader nave navel naves never officer offices
  papal payday phase postal revolt saver seam stead steak steal steamy stem stream stride strife
  strike strip striped stripes strips strive team tinted titter tremor trevor tripe truest truism
  trust tunes twister venom vented waver
`);

/** Suffixes under which a name costs nothing or next to nothing: registries, then free hosting. */
export const THROWAWAY_SUFFIXES = parseWordList(`
  tk ml ga cf gq pw xyz top icu cyou cfd sbs bond buzz click link rest monster quest lol mom cam
  work loan win bid men date review stream download racing party trade zip mov site online website
  space fun club vip live
  web.app firebaseapp.com netlify.app vercel.app pages.dev workers.dev onrender.com herokuapp.com
  surge.sh replit.app webflow.io wixsite.com duckdns.org ddns.net ngrok-free.app
`);
