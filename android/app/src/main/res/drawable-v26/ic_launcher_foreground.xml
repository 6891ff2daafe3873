<!-- Keeps the logo inside the safe zone of an adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/tenderway_logo"
  android:inset="29%" />
