/** The `FileStore` directory that holds every file of one user. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}
