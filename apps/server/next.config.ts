import type { NextConfig } from 'next';

// Next.js has no configuration key for this.
process.env.NEXT_TELEMETRY_DISABLED = '1';

const nextConfig: NextConfig = {
  // Each of these stops `next dev` from writing a Markdown file into the project.
  agentRules: false,
  experimental: { agentUpgrade: false },
  // Under `next dev`, a page opened from a phone runs its scripts only if its host is listed.
  allowedDevOrigins: [URL.parse(process.env.PUBLIC_URL ?? '')?.hostname ?? 'localhost'],
  devIndicators: false,
  poweredByHeader: false,
  // `npm run typecheck` checks types, including those of dev/ and tests/, which a release omits.
  typescript: { ignoreBuildErrors: true },
  headers: async () => [
    {
      source: '/:path*',
      headers: [
        { key: 'Content-Security-Policy', value: "frame-ancestors 'none'; base-uri 'none'" },
        // Page URLs hold tokens. `no-referrer` would also blank the Origin header of form posts.
        { key: 'Referrer-Policy', value: 'same-origin' },
        { key: 'X-Content-Type-Options', value: 'nosniff' },
      ],
    },
  ],
};

export default nextConfig;
