name: Debug apps

on:
  push:
    branches: [main]
    paths: [mobile/**, package-lock.json, .github/workflows/debug-apps.yml]
  pull_request:
    paths: [mobile/**, package-lock.json, .github/workflows/debug-apps.yml]
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew assembleDebug -PreactNativeArchitectures=arm64-v8a
        working-directory: mobile/android
      - uses: actions/upload-artifact@v6
        with:
          name: nabura-debug-apk
          path: mobile/android/app/build/outputs/apk/debug/app-debug.apk

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
          working-directory: mobile
      - run: npm ci
      - run: bundle exec pod install
        working-directory: mobile/ios
      - run: >-
          xcodebuild build -quiet -workspace Nabura.xcworkspace -scheme Nabura
          -configuration Debug -destination 'generic/platform=iOS Simulator'
          ARCHS=arm64 CODE_SIGNING_ALLOWED=NO
        working-directory: mobile/ios
