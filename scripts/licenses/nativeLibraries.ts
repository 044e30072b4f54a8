export interface NativeLibrary {
  name: string;
  /** An SPDX identifier, if the licence has one. */
  license: string;
  /** For the licences that require it in a binary. */
  copyright?: string;
  /** Prefixes of its Maven coordinates or pod names. Empty if another library embeds it. */
  ids: string[];
}

const META_COPYRIGHT = 'Meta Platforms, Inc. and affiliates.';

/** The libraries that CocoaPods and Gradle add to a phone build. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidSVG', license: 'Apache-2.0', ids: ['com.caverock'] },
  { name: 'AndroidX', license: 'Apache-2.0', ids: ['androidx'] },
  { name: 'Apache Commons', license: 'Apache-2.0', ids: ['commons-codec', 'commons-io'] },
  { name: 'Boost', license: 'BSL-1.0', ids: ['boost'] },
  { name: 'Brotli', license: 'MIT', copyright: 'the Brotli Authors.', ids: ['org.brotli'] },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    copyright: '2006-2011, the V8 project authors.',
    ids: ['DoubleConversion'],
  },
  {
    name: 'fast_float',
    license: 'MIT',
    copyright: '2021 The fast_float authors',
    ids: ['fast_float'],
  },
  { name: 'fbjni', license: 'Apache-2.0', ids: ['com.facebook.fbjni'] },
  {
    name: 'Firebase Cloud Messaging',
    license: 'Apache-2.0',
    ids: ['com.google.firebase:firebase-messaging'],
  },
  {
    name: 'fmt',
    license: 'MIT',
    copyright: '2012 - present, Victor Zverovich and {fmt} contributors',
    ids: ['fmt'],
  },
  { name: 'Folly', license: 'Apache-2.0', ids: ['RCT-Folly'] },
  { name: 'Fresco', license: 'MIT', copyright: META_COPYRIGHT, ids: ['com.facebook.fresco'] },
  { name: 'glog', license: 'BSD-3-Clause', copyright: 'Google Inc.', ids: ['glog'] },
  {
    name: 'Google Play Install Referrer',
    license: 'Android Software Development Kit License',
    ids: ['com.android.installreferrer'],
  },
  {
    name: 'Google Play services Location',
    license: 'Android Software Development Kit License',
    ids: ['com.google.android.gms:play-services-location'],
  },
  {
    name: 'Hermes',
    license: 'MIT',
    copyright: META_COPYRIGHT,
    ids: ['hermes-engine'],
  },
  {
    name: 'Infer Annotations',
    license: 'MIT',
    copyright: META_COPYRIGHT,
    ids: ['com.facebook.infer'],
  },
  { name: 'javax.inject', license: 'Apache-2.0', ids: ['javax.inject'] },
  { name: 'JSR 305', license: 'Apache-2.0', ids: ['com.google.code.findbugs'] },
  { name: 'Kotlin', license: 'Apache-2.0', ids: ['org.jetbrains.kotlin'] },
  { name: 'Material Components', license: 'Apache-2.0', ids: ['com.google.android.material'] },
  { name: 'OkHttp', license: 'Apache-2.0', ids: ['com.squareup.okhttp3'] },
  { name: 'Okio', license: 'Apache-2.0', ids: ['com.squareup.okio'] },
  { name: 'Pika', license: 'MIT', copyright: 'Łukasz Kosmaty', ids: ['io.github.lukmccall.pika'] },
  { name: 'ShortcutBadger', license: 'Apache-2.0', ids: ['me.leolin'] },
  {
    name: 'SocketRocket',
    license: 'BSD-3-Clause',
    copyright: '2016-present, Facebook, Inc.',
    ids: ['SocketRocket'],
  },
  { name: 'SoLoader', license: 'Apache-2.0', ids: ['com.facebook.soloader'] },
  { name: 'SQLite', license: 'Public domain', ids: [] },
  { name: 'Yoga', license: 'MIT', copyright: META_COPYRIGHT, ids: ['Yoga', 'com.facebook.yoga'] },
  { name: 'Zstandard', license: 'BSD-3-Clause', copyright: META_COPYRIGHT, ids: [] },
  { name: 'zstd-kmp', license: 'Apache-2.0', ids: ['com.squareup.zstd'] },
];
