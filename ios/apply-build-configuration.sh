# An Xcode build phase. It runs after Info.plist is copied into the app and before signing.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the development API use HTTP. Info.plist itself allows no cleartext traffic.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ -z "${GOOGLE_MAPS_API_KEY:-}" ]; then
  echo "error: A release build needs the GOOGLE_MAPS_API_KEY build setting" >&2
  exit 1
fi
