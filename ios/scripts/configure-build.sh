#!/bin/sh
# Xcode build phase: allows cleartext local networking in Debug and validates the environment in Release.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  built_info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development servers on your computer." "$built_info_plist"
  exit 0
fi

for variable_name in CUELIGHT_WEB_HOST CUELIGHT_APPLE_TEAM_ID; do
  if [ -z "$(printenv "$variable_name")" ]; then
    echo "error: Missing environment variable for a release build: $variable_name" >&2
    exit 1
  fi
done
