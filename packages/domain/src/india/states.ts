export interface IndianState {
  /** The two-digit GST state code. */
  code: string;
  name: string;
}

/** Current states and union territories, in the order of their GST codes. */
export const INDIAN_STATES: readonly IndianState[] = [
  {code: '01', name: 'Jammu and Kashmir'},
  {code: '02', name: 'Himachal Pradesh'},
  {code: '03', name: 'Punjab'},
  {code: '04', name: 'Chandigarh'},
  {code: '05', name: 'Uttarakhand'},
  {code: '06', name: 'Haryana'},
  {code: '07', name: 'Delhi'},
  {code: '08', name: 'Rajasthan'},
  {code: '09', name: 'Uttar Pradesh'},
  {code: '10', name: 'Bihar'},
  {code: '11', name: 'Sikkim'},
  {code: '12', name: 'Arunachal Pradesh'},
  {code: '13', name: 'Nagaland'},
  {code: '14', name: 'Manipur'},
  {code: '15', name: 'Mizoram'},
  {code: '16', name: 'Tripura'},
  {code: '17', name: 'Meghalaya'},
  {code: '18', name: 'Assam'},
  {code: '19', name: 'West Bengal'},
  {code: '20', name: 'Jharkhand'},
  {code: '21', name: 'Odisha'},
  {code: '22', name: 'Chhattisgarh'},
  {code: '23', name: 'Madhya Pradesh'},
  {code: '24', name: 'Gujarat'},
  {code: '26', name: 'Dadra and Nagar Haveli and Daman and Diu'},
  {code: '27', name: 'Maharashtra'},
  {code: '29', name: 'Karnataka'},
  {code: '30', name: 'Goa'},
  {code: '31', name: 'Lakshadweep'},
  {code: '32', name: 'Kerala'},
  {code: '33', name: 'Tamil Nadu'},
  {code: '34', name: 'Puducherry'},
  {code: '35', name: 'Andaman and Nicobar Islands'},
  {code: '36', name: 'Telangana'},
  {code: '37', name: 'Andhra Pradesh'},
  {code: '38', name: 'Ladakh'},
  {code: '97', name: 'Other Territory'},
];

const UTGST_STATE_CODES = new Set(['04', '25', '26', '31', '35', '38', '97']);

function normalizeStateName(name: string): string {
  return name
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-z]/g, '');
}

const STATES_BY_KEY = new Map(
  INDIAN_STATES.flatMap(state => [
    [state.code, state],
    [normalizeStateName(state.name), state],
  ]),
);

/** Finds a state by its GST code or its name, in any letter case. */
export function findIndianState(codeOrName: string): IndianState | undefined {
  return (
    STATES_BY_KEY.get(codeOrName.trim()) ??
    STATES_BY_KEY.get(normalizeStateName(codeOrName))
  );
}

export function isUtgstState(stateCode: string): boolean {
  return UTGST_STATE_CODES.has(stateCode);
}

/** Returns such as "Kerala (32)", or an unknown stateCode as it is. */
export function formatStateLabel(stateCode: string): string {
  const state = findIndianState(stateCode);
  return state ? `${state.name} (${state.code})` : stateCode;
}
