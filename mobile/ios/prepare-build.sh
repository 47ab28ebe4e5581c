#!/bin/bash
# An Xcode build phase. React Native's with-environment.sh provides NODE_BINARY.
set -euo pipefail

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/buildCli.js" check-release ios
fi

# The file is optional in a debug build, so the project cannot list it as a resource.
if [ "$FIREBASE_PODS_INSTALLED" = YES ]; then
  resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
  mkdir -p "$resources_directory"
  cp "$SRCROOT/GoogleService-Info.plist" "$resources_directory"
fi
