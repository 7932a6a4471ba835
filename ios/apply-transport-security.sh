#!/bin/sh
# Build phase: a Debug build may reach Metro and a local API over HTTP; a Release build needs HTTPS.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi
case "$CLASP_API_URL" in
  https://*) ;;
  *)
    echo "error: CLASP_API_URL must start with https:// in a release build, got '$CLASP_API_URL'." >&2
    exit 1
    ;;
esac
if [ -z "$CLASP_WEB_URL" ]; then
  echo "error: A release build requires CLASP_WEB_URL." >&2
  exit 1
fi
