# Warnings and errors stay: they say what Android refused, and hold none of the user's text.
-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
  public static int i(...);
}

# R8 runs only for the rule above, so it leaves alone whatever reflection or JNI may reach. Expo's own rules aren't
# enough: the optimiser breaks its conversion of records. The class that logs transcripts has to stay open to it.
-dontobfuscate
-keep class !expo.modules.speechrecognition.ExpoSpeechService*, expo.modules.** { *; }
-keep class app.wristwand.** { *; }
-keep class com.swmansion.** { *; }
