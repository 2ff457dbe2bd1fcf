/** Whether a native library's rejection carries this code. */
export function hasCode(error: unknown, code: string): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}
